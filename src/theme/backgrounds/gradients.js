export const GRADIENTS = [
  {
    id: 'dawn',
    name: 'Dawn',
    light: {fill: ['#FFE0CF', '#E4D6FC'], ink: '#2F2038'},
    dark: {fill: ['#4A2B2B', '#2B2650'], ink: '#F8EAF3'},
  },
  {
    id: 'lagoon',
    name: 'Lagoon',
    light: {fill: ['#C8F5DF', '#B9DDFC'], ink: '#0E2D38'},
    dark: {fill: ['#10423A', '#142A52'], ink: '#DFF5F5'},
  },
  {
    id: 'sunset',
    name: 'Sunset',
    light: {fill: ['#FFEBB0', '#FFCDB2', '#FFC2D4'], ink: '#40190F'},
    dark: {fill: ['#4D3510', '#54231F', '#3F1634'], ink: '#FFECDD'},
  },
  {
    id: 'meadow',
    name: 'Meadow',
    light: {fill: ['#FBF8C8', '#BCE8BE'], ink: '#1B2F12'},
    dark: {fill: ['#363A14', '#10352A'], ink: '#EEF6D9'},
  },
  {
    id: 'sky',
    name: 'Sky',
    light: {fill: ['#B8DAFF', '#FAFDFF'], ink: '#11284A'},
    dark: {fill: ['#1B3D6B', '#10161F'], ink: '#E4F0FF'},
  },
  {
    id: 'blossom',
    name: 'Blossom',
    light: {fill: ['#FFF8F5', '#FFC6DE'], ink: '#41162B'},
    dark: {fill: ['#1F171C', '#5A2240'], ink: '#FFE8F1'},
  },
  {
    id: 'opal',
    name: 'Opal',
    light: {fill: ['#FFD6E4', '#FFF4C7', '#CFF5E3', '#D3DCFF'], ink: '#262338'},
    dark: {fill: ['#45203A', '#3A3520', '#153D3A', '#242A5A'], ink: '#F1EEFA'},
  },
  {
    id: 'mist',
    name: 'Mist',
    light: {fill: ['#F7F6F2', '#C9D3DC'], ink: '#1F2830'},
    dark: {fill: ['#363E45', '#15191D'], ink: '#EBEFF2'},
  },
];
