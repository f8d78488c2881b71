.phone {
  flex: none;
  padding: 5px;
  border-radius: 57px;
  background: var(--bezel);
  transform: scale(var(--frame-scale));
}

.phone-screen {
  position: relative;
  display: flex;
  flex-direction: column;
  width: var(--screen-width);
  height: var(--screen-height);
  overflow: clip;
  border-radius: 52px;
  background: var(--page);
  isolation: isolate;
}

.app {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  isolation: isolate;
}

.app * {
  scrollbar-width: none;
}

[data-scaled-text] {
  font-size: calc(var(--font-size) * var(--font-scale)) !important;
  line-height: calc(var(--line-height) * var(--font-scale)) !important;
}

.status-bar,
.home-indicator {
  position: absolute;
  color: var(--text);
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 124px;
  place-items: center;
  height: 59px;
  font: 16px BricolageGrotesque-SemiBold;
}

.status-bar > span {
  display: flex;
}

.island {
  position: absolute;
  top: 11px;
  left: calc(50% - 62px);
  width: 124px;
  height: 36px;
  border-radius: 18px;
  background: black;
}

.island a {
  display: none;
  height: 100%;
  place-items: center;
  color: white;
  font-size: 13px;
  text-decoration: none;
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.lock-screen {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: black;
  color: white;
}

.keyboard {
  display: none;
  flex-direction: column;
  gap: 11px;
  box-sizing: border-box;
  height: var(--keyboard-height);
  padding-top: 44px;
  background: light-dark(#d1d4da, #2b2b2d);
}

.app:has(textarea:focus, input[type='text']:focus) + .keyboard {
  display: flex;
}

.keyboard div {
  display: flex;
  justify-content: center;
  gap: 6px;
}

.keyboard span {
  display: grid;
  width: 8.3%;
  height: 42px;
  place-items: center;
  border-radius: 6px;
  background: light-dark(#fff, #6b6b6d);
  font-size: 22px;
}

.keyboard span:only-child {
  width: 50%;
}

.phone[data-home-button='true'] {
  border-radius: 13px;

  .phone-screen {
    border-radius: 8px;
  }

  .status-bar {
    justify-content: space-between;
    grid-template-columns: auto auto;
    height: 20px;
    padding: 0 8px;
    font-size: 12px;
  }

  .island {
    top: 0;
    height: 20px;
    visibility: hidden;
  }

  .home-indicator {
    display: none;
  }
}

/* The app fills a narrow window, and the island links to the control panel below it. */
@media (width < 860px) {
  .page .phone[data-home-button] {
    padding: 0;
    transform: none;

    .phone-screen {
      width: 100%;
      height: 100dvh;
      border-radius: 0;
    }

    .island {
      visibility: visible;
    }

    .island a {
      display: grid;
    }
  }
}
