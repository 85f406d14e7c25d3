import { useState } from 'react';
import { ControlPanel } from './ControlPanel.js';
import './preview.css';

/** Chromium treats a fast touch drag as a fling and drops the next tap, unless the drag is consumed. */
function consumeGestureDrags(element) {
  const handleTouchMove = (event) =>
    event.target.closest('[style*="touch-action: none"]') && event.preventDefault();
  element.addEventListener('touchmove', handleTouchMove, { passive: false });
  return () => element.removeEventListener('touchmove', handleTouchMove);
}

/** A phone-sized frame beside the control panel. In a narrow window the app fills it and the panel collapses. */
export function PreviewFrame({ ports, children }) {
  const [isOpen, setIsOpen] = useState(window.matchMedia('(min-width: 900px)').matches);
  return (
    <div className="preview">
      <main className="phone" ref={consumeGestureDrags}>
        {children}
      </main>
      <aside className="controls" aria-label="Simulation">
        <button className="toggle" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
          {isOpen ? 'Hide controls' : 'Controls'}
        </button>
        {isOpen && <ControlPanel ports={ports} />}
      </aside>
    </div>
  );
}
