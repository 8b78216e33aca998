import {useCallback, useEffect, useState} from 'react';
import {useServices} from '../../components/app_context';

/** Loads the store's price and period. `status` is 'loading', 'ready' or 'unavailable'. */
export default function useProduct() {
  const {billing} = useServices();
  const [state, setState] = useState({status: 'loading'});

  const loadProduct = useCallback(async () => {
    setState({status: 'loading'});
    try {
      setState({status: 'ready', product: await billing.getProduct()});
    } catch {
      setState({status: 'unavailable'});
    }
  }, [billing]);

  useEffect(() => {
    loadProduct();
  }, [loadProduct]);

  return {...state, loadProduct};
}
