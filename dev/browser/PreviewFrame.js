import { useState } from 'react';
import { ControlPanel } from './ControlPanel.js';
import './preview.css';

/** A phone-sized frame beside the control panel. In a narrow window the app fills it and the panel collapses. */
export function PreviewFrame({ ports, children }) {
  const [isOpen, setIsOpen] = useState(window.matchMedia('(min-width: 900px)').matches);
  return (
    <div className="preview">
      <main className="phone">{children}</main>
      <aside className="controls" aria-label="Simulation">
        <button className="toggle" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
          {isOpen ? 'Hide controls' : 'Controls'}
        </button>
        {isOpen && <ControlPanel ports={ports} />}
      </aside>
    </div>
  );
}
