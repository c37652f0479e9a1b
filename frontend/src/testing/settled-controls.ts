// Tests tap faster than people can read. `double-taps.test.tsx` puts the real thing back.
jest.mock('../components/kit/settling', () => ({
  noteSceneChange: () => undefined,
  useIsSettling: () => false,
}));
