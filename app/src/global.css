@import 'tailwindcss';
@import 'uniwind';

@layer theme {
  :root {
    @variant light {
      --color-canvas: #ffffff;
      --color-surface: #f4f4f5;
      --color-raised: #ffffff;
      --color-chosen: #ffffff;
      --color-line: #e2e2e6;
      --color-ink: #18181b;
      --color-faint: #5f5f68;
      --color-accent: #6447cb;
      --color-accent-soft: #ece7fd;
      --color-route: #6447cb;
      --color-good: #146c36;
      --color-good-soft: #e1f4e7;
      --color-warn: #964a00;
      --color-warn-soft: #fdf0dc;
      --color-bad: #b91c28;
      --color-bad-soft: #fde8e8;
    }

    @variant dark {
      --color-canvas: #171719;
      --color-surface: #252528;
      --color-raised: #1f1f22;
      --color-chosen: #3d3d43;
      --color-line: #3a3a3f;
      --color-ink: #f4f4f5;
      --color-faint: #adadb6;
      --color-accent: #b9a6ff;
      --color-accent-soft: #322a52;
      --color-route: #b9a6ff;
      --color-good: #62d489;
      --color-good-soft: #173323;
      --color-warn: #ffb454;
      --color-warn-soft: #3a2a12;
      --color-bad: #ff8f8f;
      --color-bad-soft: #401d1f;
    }
  }
}

@theme {
  --font-regular: 'Inter-Regular';
  --font-strong: 'Inter-Medium';
  --font-heavy: 'Inter-SemiBold';
}
