/** The fakes that both development entries and the Jest tests hand in. */
export function createFakeServices(): object {
  return {};
}
