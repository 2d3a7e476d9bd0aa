import { serveEngine } from '../serveEngine';
import { createVoiceEngine } from './createVoiceEngine';

serveEngine(createVoiceEngine());
