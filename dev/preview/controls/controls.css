.icon {
  font: 400 1.1em/1 MaterialDesignIcons;
}

[data-tone='success'] {
  --accent: light-dark(#047857, #4ade9f);
  --accent-surface: light-dark(#e3f8ef, #0e382e);
}

[data-tone='warning'] {
  --accent: light-dark(#9a4a07, #fcc64e);
  --accent-surface: light-dark(#fef3d7, #3d2d0d);
}

[data-tone='danger'],
.card [role='alert'] {
  --accent: light-dark(#c81e1e, #ff9191);
  --accent-surface: light-dark(#feecec, #451a20);
}

.card {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--surface);
  > header {
    display: flex;
    align-items: center;
    gap: 10px;
    margin-bottom: 2px;
  }
  > header > .icon {
    padding: 7px;
    border-radius: 10px;
    background: var(--accent-surface);
    color: var(--accent);
    font-size: 18px;
  }
  h2 {
    flex: 1;
    margin: 0;
    font-size: 16px;
  }
  button {
    display: flex;
    flex: none;
    align-items: center;
    justify-content: center;
    gap: 6px;
    height: 32px;
    padding: 0 12px;
    border: 0;
    border-radius: 10px;
    background: var(--accent-surface);
    color: var(--accent);
    font: inherit;
    font-size: 13px;
    font-weight: 700;
    cursor: pointer;
  }
  button:hover {
    box-shadow: inset 0 0 0 1px var(--accent);
  }
  button:is(:active, :disabled) {
    opacity: 0.6;
  }
  [type='range'] {
    width: 168px;
    accent-color: var(--accent);
  }
  [type='text'] {
    flex: 1;
    min-width: 0;
    padding: 7px 10px;
    border: 1px solid light-dark(#8794a8, #66768f);
    border-radius: 10px;
    background: none;
    font: inherit;
  }
  [role='alert'] {
    padding: 8px 12px;
    border-radius: 10px;
    background: var(--accent-surface);
    color: var(--accent);
  }
  [role='radiogroup'] {
    display: flex;
    padding: 3px;
    border-radius: 11px;
    background: var(--surface-muted);
    label {
      position: relative;
      flex: auto;
      padding: 6px 11px;
      border-radius: 8px;
      color: var(--text-secondary);
      font-size: 13px;
      font-weight: 700;
      text-align: center;
      white-space: nowrap;
    }
    label:has(:checked) {
      background: var(--primary);
      color: #fff;
    }
    input {
      appearance: none;
      position: absolute;
      inset: 0;
      margin: 0;
      border-radius: inherit;
      cursor: pointer;
    }
  }
}

.row {
  display: flex;
  align-items: center;
  gap: 8px;
  & + & {
    padding-top: 8px;
    border-top: 1px solid var(--divider);
  }
}

.row-text {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
  small {
    display: block;
    margin-top: 1px;
    color: var(--text-secondary);
    font-size: 12.5px;
  }
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.badge {
  padding: 4px 10px;
  border-radius: 12px;
  background: var(--accent-surface);
  color: var(--accent);
  font-size: 12px;
  font-weight: 700;
}
