import { KeyboardAvoidingView, Pressable, ScrollView, Text, TextInput, View } from 'react-native';
import * as react from 'react/jsx-runtime';

// On the web this stands in for NativeWind's runtime, which puts a second component around every view
// and keeps all of react-native-web in the first download.

const TAKES_CLASSES = new Set<unknown>([KeyboardAvoidingView, Pressable, ScrollView, Text, TextInput, View]);

/** The form in which react-native-web takes CSS classes. */
const asStyle = (classes: unknown) => ({ $$css: true, [String(classes)]: classes });

const withClasses =
  (create: typeof react.jsx): typeof react.jsx =>
  (type, given, key) => {
    if (!TAKES_CLASSES.has(type)) return create(type, given, key);
    const { className, contentContainerClassName, ...props } = given as Record<string, unknown>;
    if (className) props.style = [props.style, asStyle(className)];
    if (contentContainerClassName)
      props.contentContainerStyle = [props.contentContainerStyle, asStyle(contentContainerClassName)];
    return create(type, props, key);
  };

export const { Fragment } = react;
export const jsx = withClasses(react.jsx);
export const jsxs = withClasses(react.jsxs);
