import { useEffect, useState } from "react";

import { useServices } from "../context/ServicesContext";

/** Loads the store's products. `products` is null while loading, and empty when the store is unavailable. */
export default function useProducts() {
  const { billing } = useServices();
  const [products, setProducts] = useState(null);

  useEffect(() => {
    if (!products) billing.getProducts().then(setProducts, () => setProducts([]));
  }, [billing, products]);

  return { products, reloadProducts: () => setProducts(null) };
}
