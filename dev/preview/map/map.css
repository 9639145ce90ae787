div.map {
  position: absolute;
  inset: 0;
  /* Keeps the z-index of Leaflet's panes below the app's floating controls. */
  isolation: isolate;
  border-radius: inherit;
  outline: none;
  background: light-dark(#b7d9ea, #12303f);
}

.map-marker {
  position: absolute;
  display: flex;
  width: max-content;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;

  &.anchor-center {
    translate: -50% -50%;
  }

  &.anchor-bottom {
    translate: -50% -100%;
  }
}

/* leaflet.css raises every SVG in the map, which would cover the icon inside a pin. */
.map .map-marker svg {
  z-index: auto;
}

.map-label span::after {
  content: attr(data-name);
  position: absolute;
  translate: -50% 8px;
  color: light-dark(#5f6f5a, #93a59d);
  font:
    500 11px -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
  white-space: nowrap;
}

.map-user-location {
  box-sizing: border-box;
  border: 3px solid #ffffff;
  border-radius: 50%;
  background: #1a73e8;
  box-shadow: 0 0 0 8px rgb(26 115 232 / 18%);
}
