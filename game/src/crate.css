.crate {
  --spring: cubic-bezier(0.3, 1.8, 0.5, 1);
  --stagger: 0s;
  position: relative;
  width: 100%;
  padding: 100% 0 0;
  border-radius: var(--size-md);
}

/* The crates that are still closed at the end open one after another. */
.is-finished .crate {
  --stagger: calc(var(--index) * 60ms);
}

/* This crate's third of the shelf. */
.crate::after {
  content: '';
  position: absolute;
  inset: 93% -4px 0;
  border-radius: 4px;
  background: linear-gradient(var(--drawing-wood) 60%, var(--drawing-wood-shade) 0);
}

.crate img {
  position: absolute;
  pointer-events: none;
}

.crate-front,
.crate-lid {
  --entrance: drop-in 450ms calc(var(--index) * 50ms) var(--spring) backwards;
  left: 8%;
  width: 84%;
  animation: var(--entrance);
}

.crate-front {
  bottom: 7%;
}

.crate-lid {
  bottom: 46%;
  transition: transform 120ms;
  animation:
    var(--entrance),
    rattle 6s calc(1s + var(--index) * 120ms) 3;
}

.crate:not(.is-open):active .crate-lid {
  transform: translateY(-30%) rotate(-5deg);
}

.crate-fruit {
  bottom: 39%;
  left: 20%;
  width: 60%;
  opacity: 0;
  transform: translateY(55%) scale(0.4);
  transition:
    transform 550ms calc(var(--stagger) + 100ms) var(--spring),
    opacity 150ms calc(var(--stagger) + 100ms);
}

.crate.is-open {
  cursor: default;
}

.is-open .crate-lid {
  opacity: 0;
  transform: translate(35%, -260%) rotate(40deg) scale(0.8);
  transition:
    transform 450ms var(--stagger) ease-out,
    opacity 200ms calc(var(--stagger) + 220ms);
  animation: none;
}

.is-open .crate-fruit {
  opacity: 1;
  transform: none;
}

.is-unmatched .crate-fruit {
  transform: translateY(20%) scale(0.75);
}

.is-matched .crate-fruit {
  animation: hop 450ms 1.1s ease-in-out 8 alternate;
}

/* The rays behind a matching fruit. */
.is-matched::before {
  content: '';
  position: absolute;
  inset: -6% 6% 18%;
  border-radius: 50%;
  background: repeating-conic-gradient(var(--drawing-gold) 0 15deg, var(--drawing-cream) 0 30deg);
  animation: shine 4.5s var(--stagger) ease-out backwards;
}

@keyframes drop-in {
  from {
    opacity: 0;
    translate: 0 -24px;
  }
}

@keyframes rattle {
  2% {
    rotate: -4deg;
    translate: 0 -4px;
  }
  4% {
    rotate: 3deg;
    translate: 0 -3px;
  }
  6% {
    rotate: 0deg;
    translate: 0 0;
  }
}

@keyframes hop {
  to {
    translate: 0 -8%;
    scale: 1.08;
  }
}

@keyframes shine {
  from {
    scale: 0;
    rotate: -180deg;
  }
  10% {
    scale: 1;
  }
}
