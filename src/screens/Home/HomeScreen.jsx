import {useCallback, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {FAB} from 'react-native-paper';

import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SegmentedTabs from '../../components/SegmentedTabs';
import {useDevice} from '../../device/DeviceContext';
import {FOLLOWING_FEED, FOR_YOU_FEED} from '../../queries/feeds';
import {colors, spacing} from '../../theme';
import Feed from './Feed';

const TABS = [
  {key: FOR_YOU_FEED, label: 'For you'},
  {key: FOLLOWING_FEED, label: 'Following'},
];

const COMPOSE_BUTTON_SIZE = 56;

/** Params: `{hasNewPost?}`. It selects For you, since Following omits one's own posts. */
export default function HomeScreen({navigation, route: {params}}) {
  const {Pager} = useDevice();
  const pagerRef = useRef(null);
  const [selectedFeed, setSelectedFeed] = useState(FOR_YOU_FEED);

  const selectFeed = useCallback(feedName => {
    setSelectedFeed(feedName);
    pagerRef.current.setPage(TABS.findIndex(tab => tab.key === feedName));
  }, []);

  useEffect(() => {
    if (params?.hasNewPost) {
      selectFeed(FOR_YOU_FEED);
      navigation.setParams({hasNewPost: undefined});
    }
  }, [navigation, params?.hasNewPost, selectFeed]);

  return (
    <Screen
      title="Spritzfolk"
      toastOffset={COMPOSE_BUTTON_SIZE + spacing.gutter}
      actions={
        <IconButton
          icon="magnify"
          label="Search"
          onPress={() => navigation.navigate('Search')}
        />
      }>
      <SegmentedTabs
        tabs={TABS}
        selectedKey={selectedFeed}
        onSelect={selectFeed}
      />
      <Pager
        ref={pagerRef}
        onPageSelected={event =>
          setSelectedFeed(TABS[event.nativeEvent.position].key)
        }
        style={styles.pager}>
        {TABS.map(({key}) => (
          <View key={key} collapsable={false}>
            <Feed feedName={key} />
          </View>
        ))}
      </Pager>
      <FAB
        icon="pencil-plus-outline"
        accessibilityLabel="New post"
        color={colors.text}
        onPress={() => navigation.navigate('Composer')}
        style={styles.composeButton}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: {flex: 1},
  composeButton: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    backgroundColor: colors.action,
  },
});
