@keyframes pulsing {
  to {
    opacity: var(--pulse-opacity);
  }
}

@media (prefers-reduced-motion: no-preference) {
  .pulsing:not([aria-hidden='true'] *) {
    animation: pulsing var(--pulse-time) ease-in-out infinite alternate;
  }
}
