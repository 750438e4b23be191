.confetti {
  position: fixed;
  inset: 0;
  overflow: hidden;
  pointer-events: none;
}

/* A piece rests above the viewport, so reduced motion shows none. */
.confetti span {
  position: absolute;
  top: -20px;
  left: calc(var(--position) * 100%);
  width: 9px;
  height: 14px;
  border-radius: 2px;
  background: var(--color-brand);
  animation: fall 2.2s calc(var(--delay) * 1.4s) ease-in;
}

.confetti :nth-child(4n + 1) {
  border-radius: 100% 0;
  background: var(--drawing-leaf);
}

.confetti :nth-child(4n + 2) {
  height: 9px;
  border-radius: 50%;
  background: var(--drawing-berry);
}

.confetti :nth-child(4n + 3) {
  background: var(--drawing-gold);
}

@keyframes fall {
  to {
    transform: translate(calc((var(--drift) - 0.5) * 60vw), 105vh)
      rotate3d(1, var(--drift), 0.6, 900deg);
  }
}
