import type { ComponentType } from 'react';
import { Text, View } from 'react-native';
import type { PlainTextProps, PlainViewProps } from './Plain.types';

// A view and a text that only draw, which lets the web do far less for them. Nothing measures or
// touches them, and a view that holds an absolute child must say `position: 'relative'`.
export const PlainView: ComponentType<PlainViewProps> = View;
export const PlainText: ComponentType<PlainTextProps> = Text;
