/**
 * `tints` holds, for each tone, the ground that pills and notices put under
 * text of that tone.
 */
export const LIGHT = {
  colors: {
    header: "#1864ab",
    onHeader: "#ffffff",
    primary: "#1864ab",
    onPrimary: "#ffffff",
    page: "#f0f4f8",
    card: "#ffffff",
    cardMuted: "#f8fafc",
    text: "#2e4d7b",
    secondary: "#4f6b96",
    outline: "#868e96",
    divider: "#dee2e6",
    error: "#c92a2a",
    onError: "#ffffff",
    warning: "#8f5b00",
    success: "#237032",
    quiet: "#5f3dc4",
  },
  tints: {
    primary: "#e3f0fc",
    secondary: "#edf1f6",
    error: "#fff0f0",
    warning: "#fff3d6",
    success: "#e6f7e9",
    quiet: "#efeaff",
  },
};

export const DARK = {
  colors: {
    header: "#14335c",
    onHeader: "#ffffff",
    primary: "#b3c4ff",
    onPrimary: "#10264d",
    page: "#121212",
    card: "#2c2c2e",
    cardMuted: "#1c1c1e",
    text: "#ffffff",
    secondary: "#c9ccd3",
    outline: "#8a868c",
    divider: "#49454f",
    error: "#ff8787",
    onError: "#3d0a0a",
    warning: "#f59f00",
    success: "#40c057",
    quiet: "#d0bfff",
  },
  tints: {
    primary: "#263a61",
    secondary: "#3c3c40",
    error: "#4a2224",
    warning: "#40300f",
    success: "#17351e",
    quiet: "#382d5c",
  },
};
