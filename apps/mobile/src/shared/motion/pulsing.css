@keyframes pulsing {
  to {
    opacity: var(--pulse-opacity);
  }
}

@media (prefers-reduced-motion: no-preference) {
  .pulsing {
    animation: pulsing var(--pulse-time) ease-in-out infinite alternate;
  }
}

/* As `:not([aria-hidden] *)`, this would restyle a whole screen each time that one is shown or hidden. */
[aria-hidden='true'] .pulsing {
  animation: none;
}
