/* Every colour of the interface. The variables without a `--color-` prefix are HeroUI Native's. */
@layer theme {
  :root {
    @variant light {
      --background: #e8e6e2;
      --foreground: #1b1a18;
      --surface: #fcfbfa;
      --overlay: #fcfbfa;
      --muted: #625e58;
      --accent: #e2542c;
      --danger: #b3372a;
      --separator: #e8e6e2;
      --border: #fcfbfa;
      --backdrop: #1b1a1880;
      --color-inset: #dfdcd8;
      --color-inverse: #26241f;
      --color-outline: #8c8880;
      --color-accent-tint: #fae9e3;
      --color-accent-text: #b23a17;
      --color-rest: #4f6b3a;
    }

    @variant dark {
      --background: #1b1a18;
      --foreground: #f4f2ef;
      --surface: #26241f;
      --overlay: #26241f;
      --muted: #a8a49c;
      --accent: #e2542c;
      --danger: #ff8a7a;
      --separator: #35322c;
      --border: #35322c;
      --backdrop: #000000a6;
      --color-inset: #35322c;
      --color-inverse: #35322c;
      --color-outline: #7a766e;
      --color-accent-tint: #43291f;
      --color-accent-text: #ff7a52;
      --color-rest: #a9c48c;
    }
  }
}

@theme static {
  --color-accent-fill: #cf431c;
  --color-on-accent: #ffffff;
  --color-highlight: #f9c27b;

  --radius-tile: 12px;
  --radius-input: 18px;
  --radius-card: 24px;
  --radius-hero: 28px;
}
