import { requestAsGuest } from './testServer';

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
