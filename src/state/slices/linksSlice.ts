import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Links that opened the app. Each waits here until a screen can handle it, as after a sign-in. */
interface LinksState {
  /** The code of an invitation. */
  invite?: string;
  /** The id of an archive document. */
  document?: string;
}

/** Matches `https://<server>/links/<type>/<value>` and `firmhand://links/<type>/<value>`. */
const LINK_PATTERN = /\/links\/(invite|document)\/([\w-]+)/;

export const linksSlice = createSlice({
  name: 'links',
  initialState: {} as LinksState,
  reducers: {
    linkOpened(state, { payload: url }: PayloadAction<string>) {
      const [, type, value] = LINK_PATTERN.exec(url) ?? [];
      if (type) {
        state[type as keyof LinksState] = value;
      }
    },
    linkHandled(state, { payload: type }: PayloadAction<keyof LinksState>) {
      delete state[type];
    },
  },
});

export const { linkOpened, linkHandled } = linksSlice.actions;
