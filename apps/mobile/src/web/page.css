/* The web page around the app. */
html,
body,
#root {
  height: 100%;
  overflow: hidden;
  background: theme('colors.page');
}

html {
  --inset-top: env(safe-area-inset-top);
  --inset-right: env(safe-area-inset-right);
  --inset-bottom: env(safe-area-inset-bottom);
  --inset-left: env(safe-area-inset-left);
}

#root {
  display: flex;
}

::selection {
  background: theme('colors.lime / 35%');
}

[tabindex='0']:focus-visible:not(input, textarea) {
  outline: 2px solid theme('colors.link');
  outline-offset: -2px;
}

@media (prefers-reduced-motion: reduce) {
  div {
    animation-duration: 1ms !important;
    animation-iteration-count: 1 !important;
  }
}
