import { registerApp } from '../../src/registerApp';
import './appControls';
import { createPreviewServices } from './createPreviewServices';

registerApp(createPreviewServices());
