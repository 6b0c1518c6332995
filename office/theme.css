body {
  background: var(--canvas);
}

/* Mantine draws controls and dividers in one grey, and a control's edge needs more contrast. */
:root .mantine-Input-wrapper:not([data-error]) {
  --input-bd: var(--outline);
}
.mantine-Button-root[data-variant='default'],
.mantine-Checkbox-input:not(:checked),
.mantine-Radio-radio:not(:checked) {
  border-color: var(--outline);
}

.mantine-Switch-input:not(:checked) + .mantine-Switch-track {
  background: var(--outline);
}

.mantine-Drawer-title,
.mantine-Modal-title {
  font: 22px var(--mantine-font-family-headings);
}

/* A field that takes the keyboard scrolls clear of the title and the buttons. */
.mantine-Drawer-content {
  scroll-padding-block: 100px;
}

.mantine-NavLink-root {
  border-radius: var(--mantine-radius-default);
  padding-block: 6px;
}

.mantine-Table-thead .mantine-Table-th {
  background: var(--card);
  color: var(--heading);
  font-weight: 600;
}
.record-table th {
  white-space: nowrap;
}
.record-table tr > :first-child {
  padding-left: var(--mantine-spacing-md);
}
.record-table tr > :last-child {
  padding-right: var(--mantine-spacing-md);
}

.figure-cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
  gap: var(--mantine-spacing-sm);
  width: 100%;
  overflow-wrap: anywhere;
}

/* Fauna One has no Vietnamese letters. */
:lang(vi) {
  --mantine-font-family-headings: var(--mantine-font-family);
}
