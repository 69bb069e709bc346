/* The page's layout. DevPage sets the colour properties from the palette. */

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}
#root {
  display: flex;
}

.page {
  --monospace: ui-monospace, Menlo, Consolas, monospace;
  position: fixed;
  inset: 0;
  display: flex;
  background: var(--background);
  color: var(--text);
  font:
    14px/1.4 -apple-system,
    BlinkMacSystemFont,
    "Segoe UI",
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  -webkit-tap-highlight-color: transparent;
}

/* Some desktop text fonts have monochrome emoji; phones draw them in colour. */
.page * {
  font-variant-emoji: unicode;
}

.sidebar {
  display: flex;
  flex-direction: column;
  gap: 16px;
  overflow-y: auto;
}
.phones {
  display: flex;
  min-width: 0;
  min-height: 0;
}

.introduction {
  h1 {
    display: flex;
    align-items: center;
    gap: 12px;
    margin: 0;
    font-size: 26px;
    line-height: 1.05;
    letter-spacing: -0.02em;
  }
  img {
    border-radius: 24%;
    width: 44px;
    height: 44px;
  }
  p {
    margin: 12px 0 14px;
    color: var(--secondaryText);
    font-size: 16px;
    text-wrap: balance;
  }
  ul {
    display: grid;
    gap: 6px;
    margin: 0;
    padding: 0;
  }
  li {
    display: flex;
    align-items: center;
    gap: 10px;
    color: var(--secondaryText);
  }
  strong {
    color: var(--text);
  }
}

.tip-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 26px;
  height: 26px;
  border-radius: 6px;
  background: var(--primaryTint);
}

.haptic-indicator {
  position: absolute;
  top: 13px;
  right: 12px;
  display: flex;
  pointer-events: none;
}

@media (width >= 1000px) {
  .page {
    justify-content: center;
    gap: clamp(16px, 8vw - 64px, 64px);
    padding: 0 16px;
    background: radial-gradient(
        ellipse 60% 85% at 66% 50%,
        var(--primaryTint),
        transparent
      )
      var(--background);
  }
  .top-bar {
    display: none;
  }
  .sidebar {
    flex: 0 2 310px;
    justify-content: safe center;
    min-width: 220px;
    padding: 12px 0;
  }
  .phones {
    flex: 0 1 844px;
    align-items: center;
    justify-content: center;
    gap: clamp(12px, 2vw - 4px, 24px);
  }
  [data-orientation="landscape"] .phones {
    flex-direction: column;
    gap: 12px;
  }
}

@media (width < 1000px) {
  .page {
    flex-direction: column;
  }
  .top-bar {
    display: flex;
    align-items: center;
    gap: 8px;
    padding: 0 44px 0 10px;
    border-bottom: 1px solid var(--divider);
    img {
      border-radius: 24%;
      width: 26px;
      height: 26px;
    }
  }
  .views {
    flex: 1;
    max-width: 360px;
    margin: 0 auto;
  }
  .sidebar {
    padding: 20px max(16px, 50% - 220px);
  }
  .phones {
    flex: 1;
  }
  .wide-only,
  .page:not([data-view="controls"]) .sidebar,
  .page:not([data-view="notes"]) .notes-phone,
  .page:not([data-view="app"]) .app-phone {
    display: none;
  }
}
