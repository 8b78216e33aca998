export default {
  menu: 'Menu',
  tabs: {board: 'Chart board', notes: 'Notes'},
};
