import { queryRows, requestAsGuest } from './testServer';

/** Inserts approved stands in one statement. Each has `lat`, `lng` and optional `categories`. */
export function createTestStands(stands) {
  return queryRows(
    `INSERT INTO stands (name, lat, lng, geohash, categories, status)
     SELECT 'Birch Hollow Farm', lat, lng, '', coalesce(categories, '{eggs}'), 'approved'
     FROM json_to_recordset($1) AS stand(lat float8, lng float8, categories text[])
     RETURNING id, lat, lng, categories`,
    [JSON.stringify(stands)],
  );
}

export async function fetchStands(query = {}) {
  const response = await requestAsGuest().get('/stands').query(query).expect(200);
  return response.body.items;
}

export async function fetchStandNames(query = {}) {
  return (await fetchStands(query)).map((stand) => stand.name);
}

export async function fetchClusters(query = {}) {
  const response = await requestAsGuest().get('/stands/clusters').query(query).expect(200);
  return response.body.items;
}

export async function fetchClusterTotal(query = {}) {
  return (await fetchClusters(query)).reduce((sum, cluster) => sum + cluster.standCount, 0);
}
