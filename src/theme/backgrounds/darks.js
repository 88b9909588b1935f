import {DIAMONDS} from '../patterns/geometric';
import {COFFEE_BEANS, PINES, STARS} from '../patterns/motifs';
import {
  buildDashedTile,
  buildDottedTile,
  buildSquaredTile,
} from '../patterns/rulings';

export const DARKS = [
  {
    id: 'blueprint',
    name: 'Blueprint',
    buildTile: buildSquaredTile,
    light: {fill: ['#1B4072'], marks: ['#2E5386'], ink: '#FFFFFF'},
    dark: {fill: ['#122B4E'], marks: ['#224168'], ink: '#E8F1FF'},
  },
  {
    id: 'chalk',
    name: 'Chalk',
    buildTile: buildDashedTile,
    light: {fill: ['#25332C'], marks: ['#43554B'], ink: '#F4F6F0'},
    dark: {fill: ['#19231E'], marks: ['#38483F'], ink: '#E8ECE4'},
  },
  {
    id: 'starry',
    name: 'Starry',
    tile: STARS,
    light: {
      fill: ['#141A3C', '#2B1F52'],
      marks: ['#484C8C', '#5C448C'],
      ink: '#F3F1FF',
    },
    dark: {
      fill: ['#0C1028', '#1D1539'],
      marks: ['#393D74', '#4F3A7C'],
      ink: '#E9E7FA',
    },
  },
  {
    id: 'aurora',
    name: 'Aurora',
    light: {fill: ['#0B5247', '#16306B', '#52205F'], ink: '#F0FBFA'},
    dark: {fill: ['#073830', '#0E2049', '#381542'], ink: '#E3F3F2'},
  },
  {
    id: 'pines',
    name: 'Pines',
    tile: PINES,
    light: {fill: ['#0F3530'], marks: ['#1A4D43', '#17443F'], ink: '#EAF8F1'},
    dark: {fill: ['#0A2320'], marks: ['#143A33', '#11332F'], ink: '#DDF0E7'},
  },
  {
    id: 'velvet',
    name: 'Velvet',
    tile: DIAMONDS,
    light: {fill: ['#4A1428'], marks: ['#68273E', '#8A3053'], ink: '#FFEFF2'},
    dark: {fill: ['#320D1B'], marks: ['#4F1C2F', '#702542'], ink: '#F8E3E8'},
  },
  {
    id: 'ember',
    name: 'Ember',
    light: {fill: ['#24141A', '#7D2E12'], ink: '#FFF1E6'},
    dark: {fill: ['#170D11', '#57200C'], ink: '#FAE6D8'},
  },
  {
    id: 'espresso',
    name: 'Espresso',
    tile: COFFEE_BEANS,
    light: {fill: ['#33231A'], marks: ['#4C3627'], ink: '#F9EDDF'},
    dark: {fill: ['#221711'], marks: ['#38271C'], ink: '#F0E2D2'},
  },
  {
    id: 'terminal',
    name: 'Terminal',
    buildTile: buildDottedTile,
    light: {fill: ['#07170D'], marks: ['#164D29'], ink: '#8CF5A8'},
    dark: {fill: ['#040E08'], marks: ['#113D20'], ink: '#7FE89C'},
  },
  {
    id: 'midnight',
    name: 'Midnight',
    light: {fill: ['#101114'], ink: '#F5F5F5'},
    dark: {fill: ['#000000'], ink: '#E4E4E4'},
  },
];
