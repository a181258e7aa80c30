import { IoCheckmarkCircle } from 'react-icons/io5';
import { create } from 'zustand';

const SHOWN_MS = 3500;

const useToast = create<{ message?: string }>(() => ({}));
let timer: ReturnType<typeof setTimeout> | undefined;

/** Says that something worked. A failure never goes here: it stays on screen until it is dealt with. */
export function toast(message: string) {
  useToast.setState({ message });
  clearTimeout(timer);
  timer = setTimeout(() => useToast.setState({ message: undefined }), SHOWN_MS);
}

export function Toast() {
  const { message } = useToast();
  return (
    <div
      role="status"
      className="pointer-events-none fixed inset-x-4 bottom-20 z-20 mb-[env(safe-area-inset-bottom)] flex justify-center lg:bottom-8 lg:left-64"
    >
      {message && (
        <p
          key={message}
          className="flex items-center gap-2 rounded-2xl border border-muted bg-raised px-4 py-3 text-sm font-semibold shadow-xl motion-safe:animate-rise"
        >
          <IoCheckmarkCircle aria-hidden size={20} className="shrink-0 text-green" />
          {message}
        </p>
      )}
    </div>
  );
}
