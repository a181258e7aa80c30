import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

// The library's own views would put headers and Animated, which no screen uses, in the first download.

interface Props {
  children: ReactNode;
}

function StackNavigator(props: Props) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(
    <div className="relative min-h-0 flex-1">
      {state.routes.map(({ key }, index) => (
        <div
          key={key}
          aria-hidden={index !== state.index || undefined}
          className="absolute inset-0 z-0 flex flex-col bg-page aria-hidden:hidden"
        >
          {descriptors[key]?.render()}
        </div>
      ))}
    </div>,
  );
}

/** Measuring lays out a tab that is drawn ahead now, and not at its first tap. */
const layOut = (tab: HTMLDivElement | null) =>
  void setTimeout(() => tab?.firstElementChild?.getBoundingClientRect());

/** Unlike `display` or `visibility`, `content-visibility` keeps a closed tab's styles and layout ready. */
function TabScene({ isOpen, lazy = true, children }: Props & { isOpen: boolean; lazy?: boolean }) {
  const [wasOpened, setOpened] = useState(isOpen);
  if (isOpen && !wasOpened) setOpened(true);
  if (lazy && !wasOpened) return null;
  return (
    <div
      ref={layOut}
      aria-hidden={!isOpen || undefined}
      className="absolute inset-0 flex flex-col aria-hidden:-z-10"
      style={{ contentVisibility: isOpen ? 'visible' : 'hidden', contain: 'strict' }}
    >
      {children}
    </div>
  );
}

function TabNavigator({ tabBar, ...props }: Props & { tabBar: (props: object) => ReactNode }) {
  const { state, navigation, descriptors, render } = useNavigationBuilder(TabRouter, props);
  return render(
    <>
      <div className="relative z-0 flex-1 overflow-hidden">
        {/* The bar lies below the screens and covers none of them. */}
        <BottomTabBarHeightContext value={0}>
          {state.routes.map(({ key }, index) => (
            <TabScene key={key} {...descriptors[key]?.options} isOpen={index === state.index}>
              {descriptors[key]?.render()}
            </TabScene>
          ))}
        </BottomTabBarHeightContext>
      </div>
      {tabBar({ state, navigation })}
    </>,
  );
}

export const createBottomTabNavigator = createNavigatorFactory(TabNavigator);
export const createNativeStackNavigator = createNavigatorFactory(StackNavigator);
