import { startActivity } from '../../src/stores/activity';
import { getAllowance, refreshAllowances } from '../../src/stores/allowances';
import { getToday } from '../../src/stores/currentTime';
import { setEntitlement } from '../../src/stores/entitlement';
import { openLimitSheet } from '../../src/stores/limitSheet';
import { goals, readingSessions, streakDays } from '../../src/stores/stats';
import { setUsedSeconds } from '../../src/stores/timeUsage';
import { exposeControls } from '../controls';

exposeControls('allowances', { getAllowance, openLimitSheet, refreshAllowances, setEntitlement, setUsedSeconds });
exposeControls('stats', { getToday, goals, readingSessions, startActivity, streakDays });
