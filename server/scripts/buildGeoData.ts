import { writeFileSync } from 'node:fs';
import { constants, gzipSync } from 'node:zlib';
import { type DataFiles, getDataFilePath } from '../src/geo/dataFiles';
import { buildGazetteerData } from './geoData/gazetteerData';
import { buildLandData } from './geoData/landData';

function writeDataFile<Name extends keyof DataFiles>(name: Name, data: DataFiles[Name]): void {
  const filePath = getDataFilePath(name);
  const fileContent = gzipSync(JSON.stringify(data), { level: constants.Z_BEST_COMPRESSION });
  writeFileSync(filePath, fileContent);
  console.log(`Wrote ${fileContent.length} bytes to ${filePath}`);
}

async function buildGeoData(): Promise<void> {
  writeDataFile('gazetteer', await buildGazetteerData());
  writeDataFile('land', buildLandData());
}

void buildGeoData();
