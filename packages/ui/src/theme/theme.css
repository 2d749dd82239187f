@source '..';

@theme inline static {
  --color-background: var(--palette-background);
  --color-foreground: var(--palette-foreground);
  --color-surface: var(--palette-surface);
  --color-muted: var(--palette-muted);
  --color-accent: var(--palette-accent);
  --color-danger: var(--palette-danger);
  --color-separator: var(--palette-separator);
  --color-border: var(--palette-border);
  --color-backdrop: var(--palette-backdrop);
  --color-inset: var(--palette-inset);
  --color-inverse: var(--palette-inverse);
  --color-outline: var(--palette-outline);
  --color-accent-tint: var(--palette-accent-tint);
  --color-accent-text: var(--palette-accent-text);
  --color-rest: var(--palette-rest);
  --color-accent-fill: var(--palette-accent-fill);
  --color-on-accent: var(--palette-on-accent);
  --color-highlight: var(--palette-highlight);

  --radius-tile: 12px;
  --radius-input: 18px;
  --radius-card: 24px;
  --radius-hero: 28px;
}
