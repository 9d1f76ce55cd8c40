@font-face {
  font-family: DMSans-Regular;
  font-display: swap;
  src: url('@expo-google-fonts/dm-sans/400Regular/DMSans_400Regular.ttf');
}
@font-face {
  font-family: DMSans-SemiBold;
  font-display: swap;
  src: url('@expo-google-fonts/dm-sans/600SemiBold/DMSans_600SemiBold.ttf');
}
@font-face {
  font-family: DMSans-Bold;
  font-display: swap;
  src: url('@expo-google-fonts/dm-sans/700Bold/DMSans_700Bold.ttf');
}
@font-face {
  font-family: DMSans-ExtraBold;
  font-display: swap;
  src: url('@expo-google-fonts/dm-sans/800ExtraBold/DMSans_800ExtraBold.ttf');
}

/* The page colours of src/design-system/tokens/colors.ts, for the frames before the app draws. */
html {
  color-scheme: light dark;
  --page: #f5f7fb;
}
html[data-appearance='light'] {
  color-scheme: light;
}
html[data-appearance='dark'] {
  color-scheme: dark;
  --page: #050816;
}
@media (prefers-color-scheme: dark) {
  html[data-appearance='system'] {
    --page: #050816;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  background: var(--page);
}
#root {
  display: flex;
}

/* Fields show focus on their own frame. */
input:focus,
textarea:focus {
  outline: none;
}
