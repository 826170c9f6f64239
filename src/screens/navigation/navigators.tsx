import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

export const Pages = createNativeStackNavigator<ParamListBase>();
export const Tabs = createBottomTabNavigator<ParamListBase>();
