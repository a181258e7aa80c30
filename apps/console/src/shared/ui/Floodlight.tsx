import { beamStops, LAMP, LOGO } from '@floodlit/client/drawing';
import { useId } from 'react';

/** The lamp and its beam, for use inside an `svg`. */
export function Floodlight({ lamp, beam }: Pick<typeof LOGO, 'lamp' | 'beam'>) {
  const id = useId();
  return (
    <g className="text-lime">
      <linearGradient id={id} x2={0} y2={1}>
        {beamStops(beam.strength).map((stop) => (
          <stop key={stop.offset} stopColor="currentColor" {...stop} />
        ))}
      </linearGradient>
      <path d={beam.outline} fill={`url(#${id})`} />
      <g transform={`translate(${lamp.x} ${lamp.y})`} fill="currentColor">
        <rect {...LAMP.frame} fill="none" stroke="currentColor" />
        {LAMP.bulbs.map((bulb, index) => (
          <circle key={index} {...bulb} />
        ))}
      </g>
    </g>
  );
}

export function Wordmark() {
  return (
    <div className="flex items-center gap-2">
      <svg aria-hidden viewBox={LOGO.viewBox} className="size-11 shrink-0">
        <Floodlight {...LOGO} />
      </svg>
      <p>
        <span className="block text-2xl/7 font-extrabold tracking-tight">Floodlit</span>
        <span className="block text-xs font-semibold uppercase tracking-widest text-lime">Console</span>
      </p>
    </div>
  );
}
