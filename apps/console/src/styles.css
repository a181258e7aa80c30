@import '@fontsource-variable/inter/wght.css';

@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  html {
    @apply scroll-py-28 bg-page text-white antialiased;
    overflow-wrap: anywhere;
  }

  html:has(dialog[open]) {
    overflow: hidden;
  }

  ::selection {
    @apply bg-lime/35;
  }

  :focus-visible {
    @apply outline outline-2 -outline-offset-2 outline-link;
  }

  a,
  button {
    @apply touch-manipulation transition-[opacity,filter] hover:brightness-110 active:opacity-70;
  }
}

@layer components {
  .card {
    @apply overflow-hidden rounded-2xl border border-raised/60 bg-card;
  }

  .rows {
    @apply card divide-y divide-raised;
  }

  /* Rows that run to the edges of a sheet. */
  .sheet-rows {
    @apply -mx-4 divide-y divide-raised;
  }

  /* As many columns of names as the text size leaves room for. */
  .name-grid {
    @apply grid grid-cols-[repeat(auto-fill,minmax(8.5rem,1fr))];
  }

  .row {
    @apply flex min-h-16 w-full items-center gap-3 px-4 py-2.5 text-left;
  }

  a.row,
  button.row {
    @apply hover:bg-raised/50;
  }

  .quote {
    @apply w-full whitespace-pre-line rounded-xl bg-raised px-3 py-2.5 text-sm;
  }

  /* The frame of an input, with its icon. */
  .well {
    @apply relative flex min-h-12 items-center gap-3 rounded-xl border border-raised bg-raised pl-3.5 text-secondary focus-within:border-lime focus-within:text-lime;
  }

  .well > :is(input, select, textarea) {
    @apply min-h-12 w-0 flex-1 appearance-none text-ellipsis rounded-r-xl bg-raised pr-3 text-base text-white outline-none placeholder:text-secondary;
  }

  .well > textarea {
    @apply py-3;
  }

  .well > [type='color'] {
    @apply -ml-2 h-12 cursor-pointer py-0.5 pr-1.5;
  }

  .well > ::-webkit-color-swatch {
    @apply rounded-lg border-muted;
  }

  /* A label drawn around its own radio button or checkbox, which covers it unseen. */
  .option {
    @apply relative flex min-h-12 items-center justify-center gap-2 rounded-xl border border-raised bg-raised px-2 text-center text-sm font-semibold text-secondary active:opacity-70 has-[:checked]:border-lime has-[:checked]:bg-lime/13 has-[:checked]:text-lime;
  }

  .option > input {
    @apply absolute -inset-px cursor-pointer appearance-none rounded-xl;
  }
}
