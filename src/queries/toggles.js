import {sendRequest} from './client';

/** @param name "like", "bookmark", "repost" or "follow". */
export function sendToggle({name, targetId, isOn}) {
  const resource = name === 'follow' ? 'users' : 'posts';
  return sendRequest({
    method: isOn ? 'PUT' : 'DELETE',
    url: `/${resource}/${targetId}/${name}`,
  });
}
