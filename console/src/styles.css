@import 'tailwindcss';
@import '@fontsource/inter/latin-400.css';
@import '@fontsource/inter/latin-600.css';
@import '@fontsource/nunito/latin-700.css';

@config '../tailwind.config.ts';

@layer base {
  body {
    @apply bg-background font-sans text-small text-primary antialiased;
    overflow-wrap: break-word;
    scrollbar-color: var(--color-line-strong) transparent;
  }

  h1,
  h2,
  h3 {
    @apply font-heading font-bold;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2 outline-brand-text;
  }

  button:enabled,
  summary {
    @apply cursor-pointer;
  }

  option {
    @apply bg-overlay;
  }

  @media (prefers-reduced-motion: reduce) {
    * {
      animation: none !important;
      transition: none !important;
    }
  }

  @media print {
    :root {
      color-scheme: light;
      print-color-adjust: exact;
    }
  }
}

@page {
  margin: 16mm;
}

@utility spotlight {
  background: radial-gradient(720px 320px at 50% 0, var(--color-hero-start), transparent) no-repeat;
  background-attachment: local;
}

@utility gradient-outline {
  border: 2px solid transparent;
  background:
    linear-gradient(var(--color-brand-fill), var(--color-brand-fill)) padding-box,
    linear-gradient(90deg, var(--color-brand), var(--color-brand-accent)) border-box;
}
