import { LIT_PITCH } from '@floodlit/client/drawing';
import { accountRoutes } from '@floodlit/league/accounts';
import type { ReactNode } from 'react';
import { Floodlight } from '@/shared/ui';
import { useRead } from '@/state';
import { Logo } from '@/features/pictures';

function LeagueMark() {
  const { name, logoUrl } = useRead(accountRoutes.about).data ?? {};
  if (!name && !logoUrl) return null;
  return (
    <p className="flex items-center justify-center gap-3 font-bold max-lg:text-center lg:justify-start">
      {logoUrl && <Logo url={logoUrl} size={36} />}
      {name}
    </p>
  );
}

/** The frame of everything that comes before the console itself. */
export function SignInLayout({ children }: { children: ReactNode }) {
  return (
    <main className="mx-auto grid min-h-dvh max-w-md grid-cols-1 content-center items-center gap-x-16 p-4 lg:max-w-5xl lg:grid-cols-[3fr_2fr]">
      <h1 className="sr-only">Floodlit console</h1>
      <svg
        aria-hidden
        viewBox="-30 20 450 360"
        textAnchor="middle"
        className="max-h-[38dvh] w-full fill-white lg:max-h-none"
      >
        <Floodlight {...LIT_PITCH} />
        <g className="fill-none stroke-lime/40" strokeWidth={1.5} strokeLinejoin="round">
          <path d={LIT_PITCH.lines} />
          <ellipse {...LIT_PITCH.centreCircle} />
        </g>
        <text x={195} y={222} fontSize={44} fontWeight={800} letterSpacing={-1.4}>
          Floodlit
        </text>
        <text x={195} y={252} fontSize={17} fontWeight={500}>
          The league admin’s console
        </text>
      </svg>
      <div className="grid grid-cols-1 gap-5">
        <LeagueMark />
        {children}
      </div>
    </main>
  );
}
