export async function readPack(fileName) {
  const url = new URL(`../../../assets/map/${fileName}`, import.meta.url);
  return (await fetch(url)).text();
}
