import Ionicons from '@expo/vector-icons/Ionicons';
import { logger } from '@floodlit/client/log';
import { Asset } from 'expo-asset';
import { useEffect } from 'react';
import { Text } from 'react-native';
import { create } from 'zustand';

// Ionicons' own component throws if its font fails to download, and never asks for it again.

const FAMILY = Ionicons.getFontFamily();
const RETRY_MS = 3000;

const useFont = create(() => ({ isLoaded: false }));
let loading: Promise<void> | undefined;

async function loadFont() {
  try {
    const { uri } = Asset.fromModule(Ionicons.font[FAMILY]);
    document.fonts.add(await new FontFace(FAMILY, `url("${uri}")`).load());
    useFont.setState({ isLoaded: true });
  } catch (error) {
    logger.info('Downloading the icons', error);
    setTimeout(loadFont, RETRY_MS);
  }
}

interface Props {
  name: keyof typeof Ionicons.glyphMap;
  size: number;
  color: string;
}

export function Glyph({ name, size, color }: Props) {
  const { isLoaded } = useFont();
  useEffect(() => {
    loading ??= loadFont();
  }, []);
  return (
    <Text style={{ fontFamily: FAMILY, fontSize: size, color, userSelect: 'none' }}>
      {isLoaded && String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}
