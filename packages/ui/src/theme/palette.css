/* Every colour of the interface. */
@layer theme {
  :root {
    @variant light {
      --palette-background: #e8e6e2;
      --palette-foreground: #1b1a18;
      --palette-surface: #fcfbfa;
      --palette-muted: #625e58;
      --palette-accent: #e2542c;
      --palette-danger: #b3372a;
      --palette-separator: #e8e6e2;
      --palette-border: #fcfbfa;
      --palette-backdrop: #1b1a1880;
      --palette-inset: #dfdcd8;
      --palette-inverse: #26241f;
      --palette-outline: #8c8880;
      --palette-accent-tint: #fae9e3;
      --palette-accent-text: #b23a17;
      --palette-rest: #4f6b3a;
      --palette-accent-fill: #cf431c;
      --palette-on-accent: #ffffff;
      --palette-highlight: #f9c27b;
    }

    @variant dark {
      --palette-background: #1b1a18;
      --palette-foreground: #f4f2ef;
      --palette-surface: #26241f;
      --palette-muted: #a8a49c;
      --palette-accent: #e2542c;
      --palette-danger: #ff8a7a;
      --palette-separator: #35322c;
      --palette-border: #35322c;
      --palette-backdrop: #000000a6;
      --palette-inset: #35322c;
      --palette-inverse: #35322c;
      --palette-outline: #7a766e;
      --palette-accent-tint: #43291f;
      --palette-accent-text: #ff7a52;
      --palette-rest: #a9c48c;
      --palette-accent-fill: #cf431c;
      --palette-on-accent: #ffffff;
      --palette-highlight: #f9c27b;
    }
  }
}
