import { compact } from 'es-toolkit';
import { IoArrowForward } from 'react-icons/io5';

const scrollToInSheet = (item: HTMLElement | null) => {
  if (item?.closest('dialog')) item.scrollIntoView({ block: 'nearest' });
};

/** Says what a save will do. Nothing if every effect is false or empty. */
export function Effects({ of }: { of: (string | false | null | undefined)[] }) {
  const effects = compact(of);
  if (effects.length === 0) return null;
  return (
    <div role="status" className="rounded-xl bg-yellow/13 px-3 py-2.5 text-sm">
      <h3 className="font-semibold text-yellow">What this does</h3>
      <ul className="mt-1.5 grid gap-1.5">
        {effects.map((effect, index) => (
          <li key={index} ref={scrollToInSheet} className="flex scroll-mb-4 gap-2">
            <IoArrowForward aria-hidden size={16} className="mt-0.5 shrink-0 text-yellow" />
            {effect}
          </li>
        ))}
      </ul>
    </div>
  );
}
