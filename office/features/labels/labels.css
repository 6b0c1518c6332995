.label-sheet {
  display: grid;
  place-content: center;
  overflow: hidden;
  break-inside: avoid;
}
.label {
  display: flex;
  align-items: center;
  margin: 0;
  overflow: hidden;
  line-height: 1.15;
}
.label figcaption {
  display: flex;
  min-width: 0;
  max-width: 100%;
}
.label span {
  overflow: hidden;
  font-size: 9pt;
}

.label-qr {
  gap: 4mm;
  padding: 3mm 3mm 3mm 4mm;
}
.label-qr img {
  height: min(24mm, 100%);
  aspect-ratio: 1;
}
.label-qr figcaption {
  flex-direction: column;
  overflow-wrap: anywhere;
}
.label-qr strong {
  font-size: 16pt;
}
.label-qr strong[data-long='true'] {
  font-size: 9pt;
}
.label-qr strong[data-long='true'] + span {
  -webkit-line-clamp: 2;
}
.label-qr span {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

.label-bars {
  flex-direction: column;
  justify-content: center;
  gap: 1mm;
  padding: 0 6mm;
}
.label-bars img {
  width: 100%;
  height: 42%;
}
.label-bars figcaption {
  flex-direction: column;
  text-align: center;
  white-space: nowrap;
}
.label-bars span {
  font-size: 7.5pt;
  text-overflow: ellipsis;
}

.label-desk {
  display: grid;
  gap: var(--mantine-spacing-md);
  @media (min-width: 62em) {
    grid-template-columns: 280px 1fr;
  }
}
.label-preview {
  display: flex;
  flex-wrap: wrap;
  gap: 24px;
  zoom: 0.58;
  /* Two sheets side by side. */
  @media (min-width: 90em) {
    zoom: 0.515;
  }
}
.label-preview .label-sheet {
  border-radius: 6px;
}
.label-preview .label {
  border: 1px dashed var(--muted);
  border-radius: 6px;
}
.label-print {
  display: none;
}

@media print {
  :root:has(.label-print),
  body:has(.label-print) {
    color-scheme: light;
    background: var(--paper);
  }
  body:has(.label-print) > :not(.label-print) {
    display: none;
  }
  .label-print {
    display: block;
  }
}
