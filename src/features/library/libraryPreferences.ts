import { z } from 'zod';
import { LIBRARY_SORTS } from '../../domain/library';
import { createLocalValue } from '../../stores/storage/createLocalValue';

export const librarySort = createLocalValue('librarySort', z.enum(LIBRARY_SORTS), 'opened');

export const isShelfView = createLocalValue('isShelfView', z.boolean(), false);
