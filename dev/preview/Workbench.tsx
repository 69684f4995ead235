import { useState, type ReactNode } from 'react';

import { PREVIEW_OPTIONS } from './previewOptions';

const FRAME_SIZES = ['390×844', '360×640', '844×390', '640×360'];

type OptionSelectProps = {
  name: string;
  options: readonly string[];
  value: string;
  onChange: (value: string) => void;
};

const OptionSelect = ({
  name,
  options,
  value,
  onChange,
}: OptionSelectProps): ReactNode => (
  <label>
    {name}
    <select value={value} onChange={event => onChange(event.target.value)}>
      {options.map(option => (
        <option key={option}>{option}</option>
      ))}
    </select>
  </label>
);

const setUrlParameter = (name: string, value: string): void => {
  const parameters = new URLSearchParams(location.search);
  parameters.set(name, value);
  location.search = parameters.toString();
};

/** The app in a phone-sized frame, beside the switches for its stand-ins. */
export const Workbench = (): ReactNode => {
  const [frameSize, setFrameSize] = useState(FRAME_SIZES[0]);
  const [width, height] = frameSize.split('×');
  const parameters = new URLSearchParams(location.search);
  return (
    <main className="workbench">
      <iframe
        title="Trivalve"
        src={location.href}
        width={width}
        height={height}
        allow="microphone; autoplay"
      />
      <aside>
        <h1>Trivalve preview</h1>
        <p>
          Hold J, K and L for valves 1, 2 and 3. Drag on the staff to swipe.
        </p>
        <OptionSelect
          name="screen"
          options={FRAME_SIZES}
          value={frameSize}
          onChange={setFrameSize}
        />
        {Object.entries(PREVIEW_OPTIONS).map(([name, options]) => (
          <OptionSelect
            key={name}
            name={name}
            options={options}
            value={parameters.get(name) ?? options[0]}
            onChange={value => setUrlParameter(name, value)}
          />
        ))}
      </aside>
    </main>
  );
};
