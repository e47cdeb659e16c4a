import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createDevApp } from './entry/createDevApp';

registerRootComponent(createDevApp());
