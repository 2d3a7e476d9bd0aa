import { registerApp } from '../../src/registerApp';
import './allowanceControls';
import './appControls';
import { createPreviewServices } from './createPreviewServices';
import './playbackControls';
import './voiceControls';

registerApp(createPreviewServices());
