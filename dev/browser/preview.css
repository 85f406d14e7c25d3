.preview {
  display: flex;
  flex: 1;
  min-width: 0;
}
.phone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: hidden;
}
/* Stands in for the `selectionColor` of a native text input. */
.phone ::selection {
  color: currentcolor;
  background: rgb(128 64 64 / 35%);
}
.controls {
  font:
    14px/1.4 system-ui,
    sans-serif;
  color: #1f2328;
}

/* Over the middle of the header, where no screen has a control. */
.toggle {
  position: fixed;
  top: 0;
  left: 50%;
  z-index: 2;
  transform: translateX(-50%);
  padding: 0 12px;
  border: 0;
  border-radius: 0 0 6px 6px;
  background: #1f2328;
  color: #aeb7c0;
  font-size: 9px;
  line-height: 11px;
}
.panel {
  position: fixed;
  inset: 0;
  z-index: 1;
  overflow: auto;
  padding: 4px 16px 16px;
  background: #fff;
}
.panel fieldset {
  margin: 0 0 8px;
  border: 1px solid #d0d5da;
  border-radius: 6px;
}
.panel legend {
  font-weight: 700;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 30px;
}
.panel select,
.panel input[type='number'] {
  box-sizing: border-box;
  width: 140px;
}
.panel button {
  margin: 2px;
  padding: 4px 8px;
}

@media (min-width: 900px) {
  .preview {
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: #dde1e5;
  }
  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 100%);
    border-radius: 12px;
    box-shadow: 0 0 0 8px #1f2328;
  }
  .toggle {
    position: static;
    transform: none;
    margin-bottom: 8px;
    border-radius: 6px;
    font-size: 14px;
    line-height: 28px;
  }
  .panel {
    position: static;
    width: 300px;
    max-height: calc(100vh - 72px);
    border-radius: 12px;
  }
}
