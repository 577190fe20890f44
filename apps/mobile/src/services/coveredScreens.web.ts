import './coveredScreens.web.css';
