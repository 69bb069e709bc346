.phone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  box-sizing: border-box;
  min-width: 0;
  overflow: clip;
  color: var(--text);
  background: var(--background);
  container-type: size;
}

.status-bar,
.home-bar,
.notes-title {
  display: none;
}

[data-testid="keyboard-surface"] {
  touch-action: none;
  -webkit-user-select: none;
  user-select: none;
  cursor: pointer;
  contain: layout size;
}

.app-window {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow: clip;
  isolation: isolate;
  /* Leaves room for a field's error message when it scrolls into view. */
  input,
  textarea {
    scroll-margin: 32px;
  }
}

.field-kinds {
  flex: none;
  padding: 0 8px;
  border-bottom: 1px solid var(--divider);
  font-size: 12.5px;
  overflow-x: auto;
  scrollbar-width: none;
  &.button-group button {
    flex-shrink: 0;
  }
  &.button-group span {
    padding-inline: 6px;
  }
}

.notes-body {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow-y: auto;
}

.field {
  box-sizing: border-box;
  border: 0;
  outline: none;
  background: none;
  color: inherit;
  caret-color: var(--primary);
  font: 16px/24px var(--monospace);
  &::placeholder {
    color: var(--secondaryText);
  }
  &::selection {
    background: var(--pressedKey);
    color: var(--text);
  }
}
textarea.field {
  flex: 1;
  min-height: 0;
  padding: 12px 16px;
  resize: none;
  tab-size: 4;
  /* A pressed key then does not repaint a long note. */
  contain: strict;
}
input.field {
  margin: 12px 16px 0;
  padding: 10px 12px;
  border: 2px solid var(--primary);
  border-radius: 12px;
}
.field-terminal {
  background: #020617;
  color: #86efac;
  &::placeholder {
    color: #94a3b8;
  }
}

.field-hint {
  margin: 8px 20px;
  color: var(--secondaryText);
}

.keyboard-off {
  position: relative;
  margin: 0;
  padding: 32px;
  background: var(--keyboard);
  color: var(--secondaryText);
  text-align: center;
}

.share-sheet {
  position: absolute;
  inset: auto 0 0;
  z-index: 1;
  display: flex;
  flex-direction: column;
  gap: 12px;
  max-height: 60%;
  padding: 16px 16px 24px;
  border-radius: 16px 16px 0 0;
  background: var(--card);
  box-shadow: 0 0 0 100vmax #0008;
  h2 {
    margin: 0;
    font-size: 16px;
  }
  pre {
    margin: 0;
    overflow: auto;
    font: 12px var(--monospace);
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
  .action {
    flex: none;
  }
}

@media (width >= 1000px) {
  .phone {
    flex: 0 1 406px;
    height: min(860px, 100% - 24px);
    border: 8px solid #020617;
    border-radius: 44px;
    box-shadow:
      0 0 0 1.5px #475569,
      0 20px 50px -16px #02061799;
  }
  .status-bar {
    display: grid;
    flex: none;
    grid-template-columns: 1fr auto 1fr;
    place-items: center;
    height: 36px;
    font-weight: 600;
    span {
      display: flex;
      gap: 4px;
    }
  }
  .camera {
    width: 92px;
    height: 22px;
    border-radius: 11px;
    background: #020617;
  }
  .home-bar {
    position: relative;
    display: grid;
    flex: none;
    place-items: center;
    height: 22px;
    &::before {
      content: "";
      width: 120px;
      height: 4px;
      border-radius: 2px;
      background: var(--secondaryText);
    }
  }
  /* The keyboard's own colour continues behind the home bar. */
  :is(.system-keyboard > div, .keyboard-off)::after {
    content: "";
    position: absolute;
    inset: 100% 0 -22px;
    background: inherit;
  }
  .notes-title {
    display: block;
    margin: 4px 16px 0;
    font-size: 24px;
  }
  [data-platform="android"] {
    .phone {
      border-radius: 32px;
    }
    .camera {
      width: 14px;
      height: 14px;
      margin: 0 90px;
    }
  }
  [data-orientation="landscape"] {
    .phone {
      flex: none;
      width: min(100%, 800px);
      height: min(406px, 50% - 14px);
      border-radius: 28px;
    }
    .status-bar,
    .notes-title {
      display: none;
    }
    .home-bar {
      height: 12px;
    }
  }
}

@container (height < 420px) {
  textarea.field {
    padding-block: 6px;
  }
  input.field {
    margin-top: 4px;
    padding-block: 6px;
  }
}
