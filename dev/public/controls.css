.controls {
  padding: 12px;
  border: 2px solid var(--cardBorder);
  border-radius: 16px;
  background: var(--card);
  h2 {
    margin: 0 4px 2px;
    font-size: 16px;
  }
}

.switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
  padding: 0 4px;
  cursor: pointer;
  input {
    width: 44px;
    height: 26px;
    margin: 0;
    padding: 3px;
    border-radius: 13px;
    appearance: none;
    background: var(--disabledKeyText);
    cursor: inherit;
    &::before {
      content: "";
      display: block;
      width: 20px;
      height: 20px;
      border-radius: 50%;
      background: #fff;
    }
    &:checked {
      background: var(--primary);
    }
    &:checked::before {
      translate: 18px;
    }
  }
}

@media (prefers-reduced-motion: no-preference) {
  .switch input::before {
    transition: translate 200ms;
  }
}

.highlighted {
  border-radius: 10px;
  animation: highlight 3s ease-in;
}
@keyframes highlight {
  from {
    background: var(--primaryTint);
    box-shadow: 0 0 0 2px var(--primary);
  }
}

.button-group button,
.action {
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  font: inherit;
  font-weight: 500;
  white-space: nowrap;
  cursor: pointer;
  &:active {
    opacity: 0.6;
  }
}

.button-group {
  display: flex;
  button {
    flex: 1 1 auto;
    min-width: 44px;
    color: var(--secondaryText);
  }
  button:hover {
    color: var(--text);
  }
  span {
    display: block;
    padding: 6px 0;
    border-radius: 16px;
  }
  [aria-pressed="true"] span {
    background: var(--primaryTint);
    color: var(--onPrimaryTint);
  }
}

.platforms button {
  flex-basis: 0;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 4px;
}

.action {
  flex: 1 1 40%;
  border: 1.5px solid var(--primaryTint);
  border-radius: 12px;
  background: var(--background);
  color: var(--primaryText);
  &:hover {
    border-color: var(--primary);
  }
}
