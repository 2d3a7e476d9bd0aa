import { createHash } from 'node:crypto';
import { VOICE_ENGINES, type Voice } from '../../src/domain/voices';
import { setEntitlement } from '../../src/stores/entitlement';
import { storedVoices } from '../../src/stores/voices/storedVoices';

/** A catalogue entry whose file is its id, as text. */
export function createVoice(id: string): Voice {
  return {
    id,
    name: id,
    description: '',
    language: 'en-US',
    engine: 'flite',
    licence: 'BSD',
    hasSample: false,
    sizeBytes: id.length,
    sha256: createHash('sha256').update(id).digest('hex'),
  };
}

export function setPremium(isPremium: boolean) {
  return setEntitlement({
    tier: isPremium ? 'premium' : 'standard',
    validUntil: '2100-01-01T00:00:00Z',
    source: 'apple',
  });
}

export function storeReadyVoice(voice: Voice) {
  return storedVoices.putRows([{ ...voice, engineSha256: VOICE_ENGINES.flite.sha256 }]);
}
