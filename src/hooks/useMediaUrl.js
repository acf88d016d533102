import { useServices } from "../context/ServicesContext";

/** Returns a function that resolves a media path, such as `/media/a.jpg`, against the server's address. */
export default function useMediaUrl() {
  const { apiUrl } = useServices();
  return (path) => (path ? apiUrl + path : null);
}
