#root {
  max-width: 480px;
  margin: 0 auto;
}

html {
  color-scheme: light dark;
}

.simulated-label {
  position: fixed;
  top: 0;
  left: 50%;
  padding: 0 8px;
  border-radius: 0 0 8px 8px;
  background: #3f3f46;
  color: #fff;
  font:
    12px/14px Inter-Medium,
    sans-serif;
  pointer-events: none;
  transform: translateX(-50%);
}

.time-picker {
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--color-line);
  border-radius: 12px;
  background: var(--color-surface);
  color: var(--color-ink);
  font:
    16px Inter-Medium,
    sans-serif;
}

.map-credit {
  position: absolute;
  right: 8px;
  color: var(--color-faint);
  font:
    12px Inter-Regular,
    sans-serif;
  pointer-events: none;
}
