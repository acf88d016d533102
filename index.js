import { registerRootComponent } from "expo";

import App from "./App";
import { createServices } from "./src/services";
import { parseApiUrl } from "./src/utils/apiUrl";

const services = createServices({ apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL) });

registerRootComponent(() => <App services={services} />);
