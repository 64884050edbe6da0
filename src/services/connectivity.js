import NetInfo from '@react-native-community/netinfo';

// By default NetInfo pings a Google address to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

const isConnected = (state) => state.isConnected !== false;

export const isOnline = async () => isConnected(await NetInfo.refresh());

export const watchConnection = (onChange) => NetInfo.addEventListener((state) => onChange(isConnected(state)));
